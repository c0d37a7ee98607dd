import {raw} from 'hono/html';

export const styles = raw(`<style>
main{padding-bottom:96px}
form{display:flex;gap:8px;margin-bottom:20px}form input{flex:1;border-radius:24px;padding:8px 18px;background:var(--card)}
::placeholder{color:var(--secondary)}
nav{font-size:14px}nav a,.more{display:inline-block;padding:11px 0}
.list{padding:8px 20px}.card.list h2{margin:12px 0 4px}.list ul{margin:0;padding:0;list-style:none}
.list li+li{border-top:1px solid var(--divider)}
.list li a{display:block;padding:12px 0;font-weight:600;text-decoration:none}
.list span{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:2;overflow:hidden;font-size:14px;font-weight:400}
article h1{font-size:22px}
blockquote{margin:16px 0;padding:1px 16px;border-left:3px solid var(--primary);background:var(--primaryTint)}
pre{padding:12px;border-radius:8px;background:var(--page);white-space:pre-wrap}
table{display:block;overflow-x:auto;border-collapse:collapse;overflow-wrap:normal}
th,td{padding:8px 16px 8px 0;border-bottom:1px solid var(--divider);text-align:left;vertical-align:top}
hr{border:0;border-top:1px solid var(--divider)}
</style>`);
