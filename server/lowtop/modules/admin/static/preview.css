/* The article as the app draws it, in a frame of a phone's size. */
.preview {
  position: sticky;
  top: 20px;
  display: grid;
  grid-auto-rows: max-content;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 390px;
  height: 780px;
  padding: 20px;
  overflow-y: auto;
  border: 6px solid var(--border);
  border-radius: 36px;
  font-size: 16px;
  line-height: 26px;
}
.preview-empty {
  margin-top: 320px;
  font-size: 14px;
  line-height: 20px;
  text-align: center;
}
.preview-cover {
  width: 100%;
  aspect-ratio: 16 / 10;
  border-radius: 20px;
  object-fit: cover;
}
.preview-title {
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.5px;
}
.preview h3 {
  margin-top: 8px;
  font-size: 22px;
  line-height: 28px;
}
.preview p a {
  color: var(--accent);
}
.preview p span {
  white-space: pre-wrap;
}
.preview blockquote {
  padding-left: 16px;
  border-left: 3px solid var(--accent);
}
.preview figure img {
  width: 100%;
  border-radius: 14px;
}
.preview hr {
  border: 0;
  border-top: 1px solid var(--border);
}

.list-item {
  display: grid;
  grid-template-columns: 24px minmax(0, 1fr);
}
.list-item + .list-item {
  margin-top: -8px;
}
.list-item.nested {
  margin-left: 24px;
}
.list-item b {
  color: var(--accent);
}

.preview-product {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 8px 12px 8px 8px;
  font-size: 14px;
  line-height: 20px;
}

.bold {
  font-weight: 700;
}
.italic {
  font-style: italic;
}
.code {
  padding: 1px 4px;
  border-radius: 6px;
  background: var(--input);
}
