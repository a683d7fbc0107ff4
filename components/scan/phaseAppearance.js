/** The icon and tone of each scan phase without a result. */
export const PHASE_APPEARANCE = {
  queued: { icon: 'sparkles-outline', tone: 'info' },
  analyzing: { icon: 'sparkles-outline', tone: 'info' },
  offline: { icon: 'cloud-offline-outline', tone: 'info' },
  over_allowance: { icon: 'hourglass-outline', tone: 'info' },
  rate_limited: { icon: 'time-outline', tone: 'info' },
  retrying: { icon: 'refresh-outline', tone: 'moderate' },
  failed: { icon: 'alert-circle-outline', tone: 'neutral' },
};
