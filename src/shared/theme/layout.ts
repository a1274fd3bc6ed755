export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { thumbnail: 12, input: 14, card: 16, sheet: 28, header: 32, pill: 999 };

export const touchTarget = { minimum: 48, button: 56, choice: 64 } as const;

export const shadows = {
  card: '0 4px 14px rgba(17, 24, 39, 0.06)',
  footer: '0 -4px 14px rgba(17, 24, 39, 0.06)',
  floating: '0 10px 28px rgba(17, 24, 39, 0.22)',
} as const;
