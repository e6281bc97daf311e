@import './theme.css';

body {
  --margin: 16px;
  --gap: 4px;
  /* A row's least height: two landscape photos fit across any phone. */
  --row: 33vw;
  --mantine-h1-font-size: clamp(2rem, 1.4rem + 2.6vw, 3.5rem);
  max-width: 1600px;
  margin: 0 auto;
  padding-bottom: 32px;
}

header {
  display: grid;
  gap: 16px;
  padding: 32px var(--margin) 24px;
}

.heading {
  display: grid;
  gap: 8px;
}

h1 {
  text-align: left;

  &[data-long] {
    font-size: clamp(1.5rem, 1.1rem + 1.8vw, 2.5rem);
    line-height: 1.15;
  }
}

.download {
  display: flex;
  align-items: center;
  gap: 16px;
}

/*
 * Justified rows with no script: each tile starts as wide as its shape needs
 * and grows in proportion to that shape, which gives a row one height.
 */
.rows {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  column-gap: var(--gap);
  padding: 0 var(--gap);

  > * {
    flex: calc(var(--ratio) * 100) 1 calc(var(--ratio) * var(--row));
    min-width: 0;
    /* A portrait left alone by a panorama must not fill the screen. */
    max-width: calc(var(--ratio) * var(--tallest, var(--row) * 2.4));
  }

  a {
    position: relative;
    aspect-ratio: var(--ratio);
    margin-bottom: var(--gap);
    overflow: hidden;
    border-radius: 3px;
    background: var(--wash);
    color: var(--quiet);
    cursor: zoom-in;
    -webkit-tap-highlight-color: transparent;

    &:active img {
      opacity: 0.8;
    }
  }

  img {
    position: absolute;
    width: 100%;
    height: 100%;
    background-size: 100% 100%;
  }

  span {
    position: absolute;
    inset: auto 0 0;
    padding: 4px 8px;
    overflow: hidden;
    background: rgb(0 0 0 / 62%);
    color: #fff;
    font-size: 0.8125rem;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  &[data-large] {
    --row: 64vw;
  }
}

.more {
  display: block;
  padding: 16px;
  color: var(--accent);
  text-align: center;
}

footer {
  padding: 24px var(--margin) 0;
  font-size: 0.875rem;
}

@media (min-width: 600px) {
  body {
    --margin: 32px;
    --gap: 8px;
    --row: clamp(130px, 80px + 9vw, 220px);
  }

  header {
    grid-template-columns: 1fr auto;
    align-items: end;
    gap: 32px;
    padding-top: clamp(32px, 4vw, 64px);
  }

  .download {
    flex-direction: row-reverse;
    gap: 0;

    p {
      width: 7rem;
      white-space: nowrap;
    }
  }

  .rows {
    padding: 0 var(--margin);

    &[data-few] {
      --row: clamp(170px, 21vw, 300px);
    }

    &[data-large] {
      --row: min(30vw, 460px);
      --tallest: max(72vh, 320px);
    }
  }
}

@media (hover: hover) {
  .rows a:hover img {
    opacity: 0.9;
  }
}
