// Hermes has no crypto global.
export { randomUUID as randomId } from 'expo-crypto';
