/// <reference types="vite/client" />
import {createRoot} from 'react-dom/client';
import {i18n} from '@core/i18n/defineTexts';
import type {AppDependencies} from '@core/runtime/AppDependencies';
import {App} from '../src/App';
import './portal.css';

export function mountPortal(dependencies: AppDependencies): void {
  i18n.on('languageChanged', language => document.documentElement.setAttribute('lang', language));
  const root = document.body.appendChild(
    Object.assign(document.createElement('div'), {id: 'root'}),
  );
  createRoot(root).render(<App dependencies={dependencies} />);
}
