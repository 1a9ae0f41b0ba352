const createStops = (startColor, endColor) => [
  { offset: 0, color: startColor },
  { offset: 1, color: endColor },
];

export const gradients = {
  /** White text has a contrast of at least 4.5:1 only up to offset 0.7. */
  header: [
    { offset: 0, color: '#0A3D62' },
    { offset: 0.65, color: '#0B6C88' },
    { offset: 1, color: '#15AABF' },
  ],
  chart: createStops('#0A3D62', '#0B6C88'),
  progress: createStops('#0B6C88', '#15AABF'),
  cardVisa: createStops('#16236E', '#2757C4'),
  cardMastercard: createStops('#6B1238', '#C2410C'),
  cardAmex: createStops('#0B4A45', '#0F766E'),
  cardDiscover: createStops('#3B1D78', '#7440C9'),
  cardOther: createStops('#3C4854', '#5B6875'),
};
