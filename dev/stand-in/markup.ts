/** Escapes `text` for an HTML or XML text node or a double-quoted attribute. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Wraps `bodyHtml` in the page shell that all stand-in pages share. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeMarkup(title)}</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; margin: 0 auto; max-width: 44rem; padding: 20px;
    background: #f6f5f2; color: #16171a; }
  a { color: #bf3808; }
  img { width: 100%; border-radius: 20px; background: #efede8; }
  table { width: 100%; border-collapse: collapse; }
  td, th { padding: 8px 8px 8px 0; border-bottom: 1px solid #e2dfd8; text-align: left; }
</style>
<h1>${escapeMarkup(title)}</h1>
${bodyHtml}
</html>`;
}

/** Renders a table. Cells are HTML, so the caller escapes them. */
export function renderTable(headers: string[], rows: string[][]): string {
  const renderRow = (tag: string, cells: string[]) =>
    `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
  return `<table>${renderRow('th', headers)}${rows.map((row) => renderRow('td', row)).join('')}</table>`;
}
