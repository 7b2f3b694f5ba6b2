import './no-eval';
import 'virtual:fonts.css';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../App';

createRoot(document.getElementById('root')).render(createElement(App));

// Lets the app open without a network. Browsers offer it only over HTTPS and on localhost.
navigator.serviceWorker?.register('/app/service-worker.js');
