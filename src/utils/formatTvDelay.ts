import { i18n } from '@/i18n';

export function formatTvDelay(delaySeconds: number): string {
  return delaySeconds === 0
    ? i18n.t('network.tvDelay.off')
    : i18n.t('network.tvDelay.seconds', { count: delaySeconds });
}
