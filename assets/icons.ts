const ring = 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18z';

/** Stroked outlines on a 24-point grid. */
export const icons = {
  logbook:
    'M5 5a2 2 0 0 1 2-2h12v15H7a2 2 0 0 0-2 2zM5 20a1.5 1.5 0 0 0 1.5 1H19v-3M8 8l2 5h3l1.5-3H16V8',
  computer:
    'M7 6h10a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2zM8 6l1-4h6l1 4M8 18l1 4h6l1-4M8.5 10.5h7M8.5 13.5h4',
  mask: 'M6 7h12a3 3 0 0 1 3 3v3a4 4 0 0 1-4 4c-2.5 0-3-3.5-5-3.5S9.5 17 7 17a4 4 0 0 1-4-4v-3a3 3 0 0 1 3-3zM15 10h3v2.5h-3z',
  rebreather:
    'M9 8h6v13H9zM3 13a2 2 0 0 1 4 0v8H3zM17 13a2 2 0 0 1 4 0v8h-4zM10 8C5 2 19 2 14 8M5 11V9M19 11V9',
  cylinder:
    'M8 11a4 4 0 0 1 8 0v10a1 1 0 0 1-1 1H9a1 1 0 0 1-1-1zM12 7V3M9.5 3h5M8 13h8',
  regulator:
    'M12 7a6 6 0 1 0 0 12a6 6 0 0 0 0-12zM12 10.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5zM9 7.8V4h6v3.8M6 13H4a2 2 0 0 0-2 2v6M8 17.5L6.5 21h11L16 17.5',
  bcd: 'M7 3h3l2 7 2-7h3c0 5 1 7 3 8v10H4V11c2-1 3-3 3-8zM12 10v11M4 15h5M15 15h5',
  suit: 'M9 3h6l5 2 1 8h-2.5L17 8l-1 5v8h-3l-1-7-1 7H8v-8L7 8l-1.5 5H3l1-8z',
  community:
    'M9 5a3 3 0 1 0 0 6a3 3 0 0 0 0-6zM3 20a6 6 0 0 1 12 0M16 5.2a3 3 0 0 1 0 5.6M17.5 14.5A6 6 0 0 1 21 20',
  person: 'M12 4a4 4 0 1 0 0 8a4 4 0 0 0 0-8zM5 21a7 6 0 0 1 14 0',
  plus: 'M12 5v14M5 12h14',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  next: 'M9 6l6 6-6 6',
  back: 'M15 6l-6 6 6 6',
  up: 'M12 19V5M6 11l6-6 6 6',
  down: 'M12 5v14M6 13l6 6 6-6',
  expand: 'M6 9l6 6 6-6',
  collapse: 'M6 15l6-6 6 6',
  more: 'M5 11.2a.8.8 0 1 0 0 1.6a.8.8 0 0 0 0-1.6zM12 11.2a.8.8 0 1 0 0 1.6a.8.8 0 0 0 0-1.6zM19 11.2a.8.8 0 1 0 0 1.6a.8.8 0 0 0 0-1.6z',
  profiles:
    'M5 3h14a1 1 0 0 1 1 1v16a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V4a1 1 0 0 1 1-1zM8 8h8M8 12h5M8 16h2.5',
  share:
    'M6 9.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5zM18 3a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5zM18 16a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5zM8.2 10.8l7.6-4.1M8.2 13.2l7.6 4.1',
  paste: 'M9 3h6v4H9zM9 5H5v16h14V5h-4M9 12h6M9 16h6',
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 14h10l1-14M10 11v6M14 11v6',
  edit: 'M4 20l1-4L16 5l3 3L8 19zM14 7l3 3',
  copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
  send: 'M12 16V4M7 9l5-5 5 5M5 15v5h14v-5',
  undo: 'M8 5L4 9l4 4M4 9h10a5.5 5.5 0 0 1 0 11H9',
  sync: 'M20 11a8 8 0 0 0-14.5-3.5M5 3.5V8h4.5M4 13a8 8 0 0 0 14.5 3.5M19 20.5V16h-4.5',
  sliders: 'M4 7h16M4 12h16M4 17h16M9 5v4M15 10v4M8 15v4',
  filter: 'M4 5h16l-6 8v6l-4 2v-8z',
  search: 'M10.5 4a6.5 6.5 0 1 0 0 13a6.5 6.5 0 0 0 0-13zM15.5 15.5L20 20',
  bluetooth: 'M7 7.5l10 9-5 4.5V3l5 4.5-10 9',
  info: `${ring}M12 11v5M12 8v.01`,
  success: `${ring}M8 12.5l3 3 5-6`,
  caution: 'M12 4l9.5 16h-19zM12 10v4.5M12 17.3v.01',
  danger: 'M8.3 3h7.4L21 8.3v7.4L15.7 21H8.3L3 15.7V8.3zM12 7.5V13M12 16.3v.01',
  pending: ring,
  chart: 'M4 20h16M7 20v-7M12 20V5M17 20V10',
  award: 'M12 3a6 6 0 1 0 0 12a6 6 0 0 0 0-12zM8.5 14L7 21l5-2.5 5 2.5-1.5-7',
  play: 'M8 5l11 7-11 7z',
  pause: 'M8 5v14M16 5v14',
  camera:
    'M3 8h4l2-3h6l2 3h4v11H3zM12 10a3.2 3.2 0 1 0 0 6.4a3.2 3.2 0 0 0 0-6.4z',
  pin: 'M12 22s7-7 7-12.5a7 7 0 0 0-14 0C5 15 12 22 12 22zM12 7a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5z',
  shop: 'M4 9l1.5-5h13L20 9zM5 9v11h14V9M10 20v-6h4v6',
  heart:
    'M12 20S4 15 4 9.5A4.3 4.3 0 0 1 12 7a4.3 4.3 0 0 1 8 2.5C20 15 12 20 12 20z',
  comment: 'M4 5h16v11H10l-4 4v-4H4z',
  flag: 'M6 21V4h12l-3 4 3 4H6',
  tip: 'M9 17c0-2.5-3-3.5-3-8a6 6 0 0 1 12 0c0 4.5-3 5.5-3 8zM10 21h4',
  key: 'M8 11a4.5 4.5 0 1 0 0 9a4.5 4.5 0 0 0 0-9zM11.3 12.3L20 4M16.5 7.3L19 10',
  globe: `${ring}M3 12h18M12 3c-5 5-5 13 0 18M12 3c5 5 5 13 0 18`,
  gift: 'M4 8h16v4H4zM6 12v9h12v-9M12 8v13M12 8C6 8 8 1 12 8c4-7 6 0 0 0',
};

export type IconName = keyof typeof icons;
