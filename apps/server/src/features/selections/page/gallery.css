.gallery {
  position: relative;
  aspect-ratio: 3 / 2;
  background: var(--surface-muted);
}
.slides {
  position: absolute;
  inset: 0;
  display: flex;
  overflow-x: auto;
  overscroll-behavior-x: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}
.slide {
  position: relative;
  flex: 0 0 100%;
  outline-offset: -2px;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}
.slide img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.unavailable .slide img {
  opacity: 0.6;
  filter: grayscale(1);
}
.counter {
  position: absolute;
  right: 12px;
  bottom: 12px;
  padding: 3px 8px;
  border-radius: 7px;
  background: rgb(20 22 26 / 72%);
  color: white;
  font-size: 12px;
  font-weight: 600;
}
.no-photos {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  height: 100%;
  color: var(--text-secondary);
}
.no-photos .icon {
  width: 36px;
  height: 36px;
  stroke-width: 1.5;
}

/* A mouse cannot swipe: it gets CSS scroll buttons where the browser has them, and a scrollbar elsewhere. */
@media (hover: hover) {
  @supports not selector(::scroll-button(left)) {
    .slides {
      scrollbar-width: auto;
    }
    .slides::-webkit-scrollbar {
      height: 10px;
    }
    .slides::-webkit-scrollbar-thumb {
      border-radius: 5px;
      background: var(--text-secondary);
    }
  }
  .slides::scroll-button(*) {
    position: absolute;
    top: calc(50% - 22px);
    z-index: 1;
    width: 44px;
    height: 44px;
    padding: 0 0 4px;
    border: 0;
    border-radius: 50%;
    background: var(--surface);
    color: var(--text);
    font:
      28px/1 Inter,
      sans-serif;
    cursor: pointer;
  }
  .slides::scroll-button(left) {
    content: '‹';
    left: 16px;
  }
  .slides::scroll-button(right) {
    content: '›';
    right: 16px;
  }
  .slides::scroll-button(*):disabled {
    visibility: hidden;
  }
}
@media (prefers-reduced-motion: no-preference) {
  .slides {
    scroll-behavior: smooth;
  }
}
@media (min-width: 900px) {
  .gallery {
    aspect-ratio: auto;
    min-height: 400px;
  }
}
