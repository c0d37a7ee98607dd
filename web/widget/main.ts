/** The chat that a business adds to its site with one script tag. The tag's address names the chat. */
import {ChatApi} from './ChatApi';
import {mountChat} from './mountChat';

const script = document.currentScript;

async function start({src, dataset}: HTMLScriptElement) {
  const api = new ChatApi(src.replace(/\/widget\.js.*$/, ''));
  const intro = await api.intro();
  const mount = () => mountChat(api, intro, 'fullPage' in dataset);
  if (document.readyState === 'loading') {
    document.addEventListener('DOMContentLoaded', mount);
  } else {
    mount();
  }
}

if (script instanceof HTMLScriptElement) {
  // A chat that was disconnected leaves the site as it is.
  start(script).catch(() => console.warn('The Hilanda chat is not available.'));
}
