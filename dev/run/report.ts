export const report = {
  working: (text: string): void => console.log(`… ${text}`),
  done: (text: string): void => console.log(`✓ ${text}`),
  problem: (text: string): void => console.error(text.replace(/^/gm, '✗ ')),
};
