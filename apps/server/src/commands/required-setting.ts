export function readRequiredSetting(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set. Set it in the environment or in .env, which "npm run dev" creates.`);
  }
  return value;
}
