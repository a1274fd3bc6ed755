import type { IdlerHealth } from '../healthApi';
import type { HealthLinks } from '../useHealthLinks';

export interface HealthCardProps {
  health: IdlerHealth;
  links: HealthLinks;
}
