* {
    box-sizing: border-box;
    margin: 0;
}
main {
    display: flex;
    flex-wrap: wrap;
    gap: 40px;
    align-items: flex-start;
    justify-content: center;
    min-height: 100vh;
    padding: 20px;
    background: var(--raised);
    color: var(--ink);
    font:
        13px/1.45 Inter-Regular,
        sans-serif;
}
h1,
h2,
h3,
b,
summary {
    font-family: Inter-SemiBold;
    font-weight: normal;
}
h1 {
    font-size: 22px;
}
h3,
.panel h2 {
    color: var(--quiet);
    font-size: 11px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
}
p {
    color: var(--quiet);
}
time {
    font-variant-numeric: tabular-nums;
}
[type='checkbox'] {
    flex: none;
}
button,
input,
select {
    min-width: 0;
    padding: 6px 10px;
    border: 1px solid var(--line);
    border-radius: 10px;
    background: var(--page);
    color: inherit;
    font: inherit;
    accent-color: var(--accent);
}
button,
summary {
    cursor: pointer;
}
button {
    font-family: Inter-Medium;
    &:hover {
        border-color: var(--quiet);
    }
    &:active {
        scale: 0.98;
    }
}
[type='number'] {
    width: 72px;
}
[role='switch'] {
    width: 36px;
    height: 22px;
    padding: 3px;
    border: 0;
    border-radius: 11px;
    background: var(--quiet);
    appearance: none;
    cursor: pointer;
    &::before {
        content: '';
        display: block;
        width: 16px;
        height: 16px;
        border-radius: 50%;
        background: var(--surface);
    }
    &:checked {
        padding-left: 17px;
        background: var(--accent);
    }
}
.card {
    padding: 2px 14px;
    border: 1px solid var(--line);
    border-radius: 14px;
    background: var(--surface);
}
.stack {
    display: grid;
    grid-template-columns: 100%;
    gap: 8px;
    align-content: start;
}
.row {
    display: flex;
    gap: 12px;
    align-items: center;
    justify-content: space-between;
    min-height: 28px;
    white-space: nowrap;
}
.buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    > * {
        flex: auto;
    }
}
.panel {
    width: 440px;
    max-height: calc(100vh - 40px);
    overflow-y: auto;
    scrollbar-width: thin;
    header {
        margin-bottom: 6px;
    }
    .card {
        padding: 12px 14px;
    }
    details > div {
        margin-top: 10px;
    }
}
