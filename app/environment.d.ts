declare namespace NodeJS {
  interface ProcessEnv {
    /** The server's address, fixed when the app is bundled. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
