export function countDigits(text: string): number {
  return text.replace(/\D+/g, '').length;
}
