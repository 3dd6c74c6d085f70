export type Unsubscribe = () => void;

/** `blocked` means that the system no longer shows its prompt, so only the settings can grant it. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';
