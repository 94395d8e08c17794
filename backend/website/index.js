import { createAuth } from './accountService.js';
import { renderWebsite } from './renderWebsite.jsx';

renderWebsite(createAuth({ apiKey: process.env.WEBSITE_API_KEY }));
