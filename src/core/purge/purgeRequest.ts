export type PurgeTargetMode = 'files' | 'prefixes' | 'hosts' | 'tags';
export type PurgeMode = PurgeTargetMode | 'everything';

export interface PurgeRequest {
  mode: PurgeMode;
  targets: string[];
}
