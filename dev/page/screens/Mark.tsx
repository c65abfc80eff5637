const icon = new URL('../../../src/assets/icon.png', import.meta.url).href;

export const Mark = () => <img className="icon" alt="" src={icon} />;
