import type { FunctionComponent } from 'react';

export const ActivityLogScreen: FunctionComponent = () => null;
