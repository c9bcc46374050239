import type { ScreenComponents } from '../../types/routes';
import { DnsRecordDetailScreen } from './DnsRecordDetailScreen';
import { DnsRecordFormScreen } from './DnsRecordFormScreen';

export const dnsDetailScreens: ScreenComponents = { DnsRecordDetail: DnsRecordDetailScreen };

export const dnsModalScreens: ScreenComponents = { DnsRecordForm: DnsRecordFormScreen };
