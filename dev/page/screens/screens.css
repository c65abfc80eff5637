.handset {
    display: flex;
    flex: none;
    flex-direction: column;
    /* In a low window the phone is shorter, so that its buttons stay in view. */
    max-height: max(568px, 100vh - 56px);
    overflow: hidden;
    border-radius: 22px;
    outline: 8px solid #2b3233;
    margin: 8px;
    background: var(--page);
    color: var(--ink);
    font-size: 15px;
    &.ios {
        border-radius: 32px;
    }
    h2 {
        font-size: 22px;
    }
}
.status-bar {
    display: flex;
    justify-content: space-between;
    padding: 6px 24px 0;
    font: 12px/20px Inter-Medium;
}
.home-bar {
    height: 22px;
    border: 0;
    background: linear-gradient(var(--quiet) 0 0) center / 110px 4px no-repeat;
}
.display {
    position: relative;
    flex: 1;
    /* With any other scheme the browser paints the frame white until the app has drawn. */
    iframe {
        position: absolute;
        width: 100%;
        height: 100%;
        border: 0;
        color-scheme: normal;
    }
}
.layer {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    gap: 12px;
    overflow-y: auto;
    padding: 16px;
    background: var(--page);
    color: var(--ink);
}
.grow {
    flex: 1;
    overflow-y: auto;
    scrollbar-width: none;
}
.centred {
    display: grid;
    flex: 1;
    gap: 10px;
    place-content: center;
    justify-items: center;
    text-align: center;
    overflow-wrap: anywhere;
}
.primary {
    flex: none;
    height: 48px;
    margin-top: auto;
    border: 0;
    background: var(--accent);
    color: var(--on-accent);
}
.icon {
    flex: none;
    width: 52px;
    border-radius: 23%;
}
svg.icon {
    background: var(--quiet);
    fill: none;
    stroke: var(--page);
    stroke-width: 2.2;
    stroke-linecap: round;
    stroke-linejoin: round;
}
.apps {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 20px 0;
    align-content: start;
    padding: 12px 0;
    button {
        display: grid;
        gap: 6px;
        align-content: start;
        justify-items: center;
        padding: 0;
        border: 0;
        background: none;
        font-size: 12px;
    }
    &.dock {
        grid-template-columns: 88px 88px;
        justify-content: center;
        border-radius: 22px;
        background: var(--raised);
    }
}
.lock header {
    margin: 32px 0 20px;
    text-align: center;
    time {
        font: 52px Inter-SemiBold;
    }
}
.card.notice {
    display: flex;
    gap: 12px;
    align-items: center;
    width: 100%;
    padding: 12px 14px;
    text-align: left;
    .icon {
        width: 36px;
    }
    small {
        display: block;
        color: var(--quiet);
        font: 13px/18px Inter-Regular;
    }
    time {
        font-size: 22px;
    }
}
.address {
    height: 44px;
    padding: 0 16px;
    border-radius: 22px;
}
.settings .row {
    min-height: 48px;
}
.scrim {
    justify-content: center;
    padding: 32px;
    background: var(--scrim);
}
.card.prompt {
    display: grid;
    gap: 16px;
    padding: 20px;
    text-align: center;
    button {
        flex: 1;
        height: 44px;
    }
}
