import type { Tone } from '../theme/theme';
import { Icon } from './Icon';
import classes from './status.module.css';

export function IconTile({ icon, tone, size = 40 }: { icon: string; tone: Tone; size?: number }) {
  return (
    <span className={classes.iconTile} data-tone={tone} style={{ width: size, height: size }}>
      <Icon path={icon} size={Math.round(size * 0.55)} />
    </span>
  );
}
