interface ImportMeta {
  env: { VITE_STAND_IN_URL: string };
}
