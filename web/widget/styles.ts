import {palettes} from '@domain/brand/palettes';

const variables = (palette: object) =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}:${color};`)
    .join('');

export const styles = `
:host{all:initial;${variables(palettes.light)}font:15px/1.4 Inter,system-ui,sans-serif;color:var(--text)}
@media(prefers-color-scheme:dark){:host{color-scheme:dark;${variables(palettes.dark)}}}
*{box-sizing:border-box}[hidden]{display:none!important}
button{border:0;background:none;color:inherit;font:inherit;cursor:pointer}button:active,button:disabled{opacity:.6}
.icon{display:grid;flex:none;place-items:center;width:44px;height:44px;padding:0;border-radius:50%}
svg{width:22px;fill:none;stroke:currentColor;stroke-width:2;stroke-linecap:round;stroke-linejoin:round}
.chat,.send{background:var(--primary);color:var(--onFill)}
.chat,section{position:fixed;z-index:2147483000;right:20px;bottom:20px;box-shadow:0 6px 24px #0003}
.chat{width:56px;height:56px}.chat svg{width:26px}
.chat[data-unread]:not([data-unread="0"]):after{content:attr(data-unread);position:absolute;top:-4px;right:-4px;min-width:22px;border-radius:11px;background:var(--error);font:600 12px/22px system-ui}
section{display:flex;flex-direction:column;width:380px;height:min(600px,100% - 40px);border-radius:16px;overflow:hidden;background:var(--page)}
section.page{inset:0;width:auto;max-width:720px;height:auto;margin:0 auto;border-radius:0;box-shadow:0 0 0 1px var(--divider),0 0 0 100vmax var(--page)}
@media(max-width:480px){section{inset:0;width:auto;height:auto;border-radius:0}}
header{display:flex;align-items:center;min-height:56px;padding:0 6px 0 16px;border-bottom:1px solid var(--divider);background:var(--card)}
h1{flex:1;margin:0;font-size:17px;overflow:hidden;text-overflow:ellipsis;white-space:nowrap}
[role=log]{display:flex;flex:1;flex-direction:column;gap:8px;padding:16px;overflow-y:auto;overscroll-behavior:contain}
.line{align-self:flex-start;max-width:82%;padding:10px 14px;border-radius:18px 18px 18px 4px;background:var(--card);box-shadow:0 1px 3px #00000014;white-space:pre-wrap;overflow-wrap:anywhere}
.mine{align-self:flex-end;border-radius:18px 18px 4px;background:var(--primary);color:var(--onFill)}
a{color:inherit}.file{display:block}img{display:block;width:200px;max-width:100%;height:200px;margin:4px 0;border-radius:10px;object-fit:cover}
small{display:block;font-size:12px;text-align:right;color:var(--secondary)}.mine small{color:inherit}
.choice{display:block;width:100%;min-height:44px;margin:6px 0;padding:0 16px;border-radius:22px;background:var(--primaryTint);color:var(--primary);font-weight:600}
form{display:grid;gap:8px;padding:8px;border-top:1px solid var(--divider);background:var(--card)}
form div{display:flex;gap:4px}
input{width:100%;min-width:0;height:44px;padding:0 16px;border:1px solid var(--outline);border-radius:22px;background:var(--field);color:inherit;font:inherit;font-size:16px}
input::placeholder{color:var(--placeholder)}
[role=alert]{margin:0 8px;font-size:13px;color:var(--error)}[role=alert]:empty{display:none}`;
