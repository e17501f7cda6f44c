/** String children become text nodes, so what people typed is never read as markup. */
export const element = (tag, attributes, ...children) => {
    const node = document.createElement(tag);
    Object.entries(attributes).forEach(([name, value]) => node.setAttribute(name, value));
    node.append(...children);
    return node;
};

/** Writes only on a change, since a screen reader announces every write to a live region. */
export const setText = (node, text) => {
    if (node.textContent !== text) node.textContent = text;
};
