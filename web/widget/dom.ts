type Child = Node | string | false;

/** Children that are strings become text nodes, so nothing that anyone wrote is read as markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string> = {},
  ...children: Child[]
) {
  const made = document.createElement(tag);
  Object.entries(attributes).forEach(([name, value]) => made.setAttribute(name, value));
  made.append(...children.filter(child => child !== false));
  return made;
}

const outlines = {
  chat: 'M7 4h10a4 4 0 0 1 4 4v5a4 4 0 0 1-4 4h-6l-5 4v-4.1A4 4 0 0 1 3 13V8a4 4 0 0 1 4-4z',
  close: 'M6 6l12 12M18 6L6 18',
  send: 'M12 19V5M6 11l6-6 6 6',
  attach: 'M12 5v14M5 12h14',
};

export function iconButton(icon: keyof typeof outlines, label: string, type = 'button') {
  const button = element('button', {type, class: `icon ${icon}`, 'aria-label': label});
  const shape = (tag: string) => document.createElementNS('http://www.w3.org/2000/svg', tag);
  const picture = button.appendChild(shape('svg'));
  picture.setAttribute('viewBox', '0 0 24 24');
  picture.appendChild(shape('path')).setAttribute('d', outlines[icon]);
  return button;
}
