/** "Example.com" means https://Example.com. Any other scheme is left to be refused. */
export const readWebsite = (typed: string): string | null => {
  const text = typed.trim();
  if (text === '') {
    return null;
  }
  return /^[a-z][a-z+-]*:/i.test(text)
    ? text.replace(/^https?/i, scheme => scheme.toLowerCase())
    : `https://${text}`;
};

/** One service to a line, without blanks and repeats. */
export const readServices = (typed: string): string[] => [
  ...new Set(
    typed
      .split('\n')
      .map(service => service.trim())
      .filter(Boolean),
  ),
];
