export const deviceStrings = {
  gas: {
    name: {
      air: 'Air',
      nitrox: 'EAN{{o2}}',
      oxygen: 'Oxygen',
      trimix: 'Trimix {{o2}}/{{he}}',
      heliox: 'Heliox {{o2}}/{{he}}',
    },
    number: 'Gas {{number}}',
    field: 'Gas {{number}} {{field}}',
    o2: 'O₂',
    he: 'He',
    role: 'role',
    roles: {
      bottom: 'Bottom',
      deco: 'Deco',
      diluent: 'Diluent',
      bailout: 'Bailout',
    },
  },
  findings: {
    mixInvalid: {sum: 'O₂ and He add up to more than 100%. Lower one of them.'},
  },
} as const;
