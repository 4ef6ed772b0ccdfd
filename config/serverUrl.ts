// Expo writes the value into the bundle. `npm run dev` sets it to this computer's address.
export const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
