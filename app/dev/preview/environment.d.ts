/** Defined in vite.config.mts. */
interface ImportMetaEnv {
  readonly API_BASE_URL: string;
  readonly IS_SAMPLE_DATA: boolean;
}
