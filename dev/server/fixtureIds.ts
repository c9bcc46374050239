export const USER_ID = '5e0c7a19d3b84f26a1c9e7d40b6f8235';

export const ACCOUNT_IDS = {
  studio: 'a17c4e90b2d6438f9e05c7a1d3b8f642',
  agency: 'a2f81d6c07e9453ab4c2908e5d71f3a6',
  retail: 'a39b05e7c1f8426d8a73e6b04c92d5f1',
  sandbox: 'a4d26f83e9a0471cb5187c3f60e4a29b',
  large: 'a50e93b7f4c2486a91d6b82e7a0c35fd',
} as const;

export const ZONE_IDS = {
  // In ACCOUNT_IDS.studio.
  exampleCom: 'e1a47c09d5b3428f86e2f7c10a9d34b5',
  exampleNet: 'e2c80f5b7a1946d3b94e06a8c3f72d1e',
  exampleOrg: 'e36d91a4f0c7452b8a3b5e97d14c60f8',
  // In ACCOUNT_IDS.agency.
  agencyExampleCom: 'e4b35e82c6d9407fa17c09f4b8e26a3d',
  internationalized: 'e59f20c7b8a3416e9d45a1c63f07e8b2',
  business: 'e60a7d3f94e1485cb2f86d05a7c913e4',
  enterprise: 'e7c41b96a0f5423d8e79c2b50d6a8f17',
  paused: 'e82e6a05d7b9441fa3c08f71e95b4d26',
  // In ACCOUNT_IDS.large, with 3,500 DNS records.
  large: 'e9d573c1e2a8469b80b4f6a29c1e07d3',
} as const;
