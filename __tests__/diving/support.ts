export const gas = (o2, he = 0, role = 'bottom', more = {}) => ({
  o2,
  he,
  role,
  ...more,
});

export const limits = {ppo2Max: 1.4, ppo2MaxDeco: 1.6};

export const profile = (plannedDepthM, ...gases) => ({
  plannedDepthM,
  gases,
  values: limits,
});

export const withValues = (content, values) => ({
  ...content,
  values: {...content.values, ...values},
});

export const feet = depth => Math.round(depth * 3048) / 10_000;
