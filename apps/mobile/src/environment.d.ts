// What Metro provides. `expo/types` declares these too, but brings the DOM's types with it.

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

declare const require: {
  context: (directory: string, isRecursive: boolean, pattern: RegExp) => import('expo-router').RequireContext;
};
