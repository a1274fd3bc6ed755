/** `path` is an icon from `@mdi/js`. Icons are decorative: put the words beside them. */
export function Icon({ path, size = 20 }: { path: string; size?: number }) {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <path d={path} fill="currentColor" />
    </svg>
  );
}
