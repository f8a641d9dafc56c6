export interface Formatters {
  /** Formats with exactly `fractionDigits` decimals: `1,250` or `80.0`. */
  formatNumber: (value: number, fractionDigits?: 0 | 1) => string;
  /** Omits a zero decimal: `120` or `132.5`. */
  formatBpm: (bpm: number) => string;
  /** Formats 58 as `58%`. */
  formatPercent: (percent: number) => string;
  /** Formats as a clock: `4:05` or `1:04:05`. */
  formatDuration: (durationSec: number) => string;
  formatDateTime: (date: Date) => string;
}

function formatDuration(durationSec: number): string {
  const totalSec = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function createFormatters(language: string): Formatters {
  const integerFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
  const tenthsFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const bpmFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });

  return {
    formatNumber: (value, fractionDigits = 0) =>
      (fractionDigits === 0 ? integerFormat : tenthsFormat).format(value),
    formatBpm: (bpm) => bpmFormat.format(bpm),
    formatPercent: (percent) => percentFormat.format(percent / 100),
    formatDuration,
    formatDateTime: (date) =>
      date.toLocaleString(language, {
        day: 'numeric',
        month: 'short',
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
}
