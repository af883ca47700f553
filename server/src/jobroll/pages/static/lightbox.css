html:has(.lightbox) {
  overflow: hidden;
}

/* Dark in both themes, like the app's viewer. */
.lightbox {
  --primary: #6db3ff;
  position: fixed;
  inset: 0;
  display: grid;
  grid-template:
    'bar bar bar' auto
    'previous photos next' minmax(0, 1fr) / 48px minmax(0, 1fr) 48px;
  align-items: center;
  gap: 12px;
  width: 100%;
  height: 100%;
  padding: 12px 16px;
  border: 0;
  outline: 0;
  background: #0c121b;
  color: #f1f5fa;
}

.lightbox-bar {
  display: flex;
  grid-area: bar;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.lightbox h2 {
  overflow: hidden;
  font-size: 1.0625rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: #222c3a;
  color: inherit;
}

.icon-button:hover,
.icon-button:active {
  background: #35435a;
}

#lightbox-previous {
  grid-area: previous;
}

#lightbox-next {
  grid-area: next;
}

.lightbox-photos {
  display: flex;
  grid-area: photos;
  justify-content: center;
  gap: 12px;
  height: 100%;
}

.lightbox figure {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  gap: 8px;
  min-width: 0;
  min-height: 0;
  margin: 0;
}

.lightbox-image {
  width: 100%;
  min-height: 0;
}

.lightbox figcaption {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  font-size: 0.9375rem;
  white-space: nowrap;
}

.lightbox figcaption p {
  min-width: 0;
}

.lightbox figcaption small {
  display: block;
  overflow: hidden;
  color: #9fabbd;
  text-overflow: ellipsis;
}

.markup {
  fill: none;
  stroke-width: 8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.markup-red {
  stroke: #ff3b30;
}

.markup-yellow {
  stroke: #ffd60a;
}

.markup-green {
  stroke: #30d158;
}

.markup-blue {
  stroke: #0a84ff;
}

.markup-white {
  stroke: #ffffff;
}

@media (orientation: portrait) {
  .lightbox {
    grid-template:
      'bar bar bar' auto
      'photos photos photos' minmax(0, 1fr)
      'previous . next' 48px / 48px minmax(0, 1fr) 48px;
  }

  .lightbox-photos {
    flex-direction: column;
    margin-inline: -16px;
  }

  .lightbox figcaption {
    padding-inline: 16px;
  }
}
