const dateFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const dayFormat = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });

export function formatDate(isoDate: string): string {
  return dateFormat.format(new Date(isoDate));
}

export function formatDay(isoDate: string): string {
  return dayFormat.format(new Date(isoDate));
}

export function formatByteCount(byteCount: number): string {
  return byteCount < 1e6
    ? `${Math.ceil(byteCount / 1e3)}\u00a0KB`
    : `${(byteCount / 1e6).toFixed(1)}\u00a0MB`;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
