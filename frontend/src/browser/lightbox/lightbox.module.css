/* Dark in both themes. */
.lightbox {
  --accent: #5cc4c9;
  --scrim: rgb(0 0 0 / 66%);
  --yarl__color_button: #fff;
  --yarl__color_button_disabled: rgb(255 255 255 / 35%);
  --yarl__button_background_color: var(--scrim);
  --yarl__button_filter: none;
  --yarl__button_padding: 12px;
  --yarl__navigation_button_padding: 12px;
  --yarl__icon_size: 24px;
  color: #fff;
  color-scheme: dark;

  :global(.yarl__toolbar) {
    gap: 4px;
  }

  :global(.yarl__button) {
    border-radius: 6px;
  }

  :global(.yarl__navigation_prev),
  :global(.yarl__navigation_next) {
    margin: 0 8px;

    &:disabled {
      visibility: hidden;
    }

    /* A finger swipes, and the arrows would cover the photo. */
    @media (pointer: coarse) {
      &:not(:focus-visible) {
        opacity: 0;
      }
    }
  }
}

.layers {
  position: relative;
  width: 100%;
  height: 100%;

  img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}

.counter {
  position: absolute;
  top: 8px;
  left: 8px;
  margin: 0;
  padding: 0 12px;
  border-radius: 6px;
  background: var(--scrim);
  font-size: 0.875rem;
  line-height: 48px;
}

.details {
  position: absolute;
  inset: auto 0 0;
  padding: 16px max(16px, 50% - 24rem) max(16px, env(safe-area-inset-bottom));
  background: var(--scrim);
  overflow-wrap: anywhere;

  p {
    margin: 0;
  }

  button {
    margin: -14px -16px;
    padding: 14px 16px;
    border: 0;
    background: none;
    color: var(--accent);
    cursor: pointer;
  }
}

.clipped {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
}

.time {
  display: flex;
  justify-content: space-between;
  color: #d0dada;
  font-size: 0.875rem;
}

@media (min-width: 600px) {
  .details {
    text-align: center;
  }

  .time {
    justify-content: center;
    gap: 24px;
  }
}
