.card.table {
  padding: 4px 12px;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 12px;
  text-align: left;
}
th {
  color: var(--text-secondary);
  font-size: 12px;
  white-space: nowrap;
}
tbody td {
  border-top: 1px solid var(--border);
}
td.wide {
  width: 100%;
  min-width: 260px;
}
.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.attention {
  color: var(--warning);
  font-weight: 700;
}

.subject {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  text-decoration: none;
}
td .subject {
  min-width: 220px;
}
.subject:hover strong {
  color: var(--accent);
}
.subject small {
  display: block;
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 16px;
}

.thumbnail {
  flex: none;
  width: 72px;
  height: 52px;
  overflow: hidden;
  border-radius: 12px;
  background-color: var(--image-background);
}
.thumbnail:empty {
  background: var(--image-background) url('placeholder.svg') center / 40% no-repeat;
}
.thumbnail img {
  width: 100%;
  height: 100%;
  padding: 4%;
  object-fit: contain;
}
.thumbnail.cover img {
  padding: 0;
  object-fit: cover;
}
.thumbnail.large {
  width: 100%;
  height: 220px;
  border-radius: 14px;
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px 20px;
}
dt {
  color: var(--text-secondary);
}
.figures {
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
}
.figures .card {
  padding: 16px 20px;
}
.figures dd {
  font-size: 28px;
  font-weight: 700;
  line-height: 38px;
}
