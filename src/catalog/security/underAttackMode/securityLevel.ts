export const SECURITY_LEVEL_ID = 'security_level';
export const UNDER_ATTACK_LEVEL = 'under_attack';
export const UNDER_ATTACK_ITEM_KEY = 'under-attack-mode';
