.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(220px, 40%), 1fr));
  gap: clamp(12px, 2vw, 16px);
  margin: 0;
  padding: 0;
  list-style: none;
}

.tile {
  position: relative;
  display: grid;
  overflow: hidden;
  border-radius: 18px;
  background: var(--surface);
  box-shadow: var(--card-shadow);
  color: var(--text-muted);
  text-decoration: none;
  scroll-margin: 20vh;
}

.tile:hover img {
  filter: brightness(1.06);
}

.tile:active img {
  filter: brightness(0.9);
}

.tile img,
.tile-markup {
  width: 100%;
  aspect-ratio: 9 / 8;
}

.tile img {
  background: var(--inset);
  object-fit: cover;
}

.tile-markup {
  position: absolute;
}

.tile .tag {
  position: absolute;
  top: 10px;
  left: 10px;
}

.tile .caption {
  padding: 10px 14px;
}

.tag {
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
}

.tag-before {
  background: #ffb938;
  color: #2b1a00;
}

.tag-after {
  background: #15803d;
  color: #ffffff;
}

.pagination {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 4px;
  margin-top: 28px;
  white-space: nowrap;
}

.pagination .card-link {
  gap: 2px;
  padding-inline: 10px;
}

.pagination [rel='prev'] {
  justify-self: start;
}

.pagination .caption {
  grid-column: 2;
}

.pagination [rel='next'] {
  justify-self: end;
}
