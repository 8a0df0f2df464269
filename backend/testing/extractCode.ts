export function extractCode(mailText: string): string {
  const code = /code is (\d+)/.exec(mailText)?.[1];
  if (!code) throw new Error("mailText holds no sign-in code");
  return code;
}
