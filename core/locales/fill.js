/** Fills `{name}` gaps in one pass, so a value that itself holds braces stays as typed. */
export const fill = (template, values) => template.replace(/\{(\w+)\}/g, (gap, name) => values[name]);
