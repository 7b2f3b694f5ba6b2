import { fileURLToPath } from 'node:url';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import { settings } from './config/settings.js';
import { describeApi } from './lib/openapi.js';
import { ANYONE, guard } from './middlewares/access.middleware.js';
import { answerError, unknownAddress } from './middlewares/errors.middleware.js';
import { addressLimit, signInLimit, userLimit } from './middlewares/limits.middleware.js';
import { logRequest } from './middlewares/request-log.middleware.js';
import { upload } from './middlewares/upload.middleware.js';
import { validatedInput } from './middlewares/validation.middleware.js';
import { routes } from './routes/index.js';

export const WEB_BUILD = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

// react-native-web fills an empty <style> through the CSSOM, and this is the hash of nothing.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", EMPTY_STYLE],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // These add nothing to the policy above, and every header costs time on every request.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    strictTransportSecurity: Boolean(settings.tls || settings.trustProxy),
  });

const answer = route => async (req, res) => {
  res.setHeader('Cache-Control', 'no-store');
  const result = await route.handle({ actor: req.actor, ...validatedInput(route, req), req, res });
  if (route.download) return;
  // Not res.json, which spends as long again on negotiation that the API has no use for.
  res.statusCode = route.status;
  if (result !== undefined) res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.end(typeof result === 'string' ? result : JSON.stringify(result));
};

const resourceOf = path => path.split('/', 2)[1];

function mountApi(app) {
  const limitUser = userLimit();
  const limitSignIns = signInLimit();
  const limitAddress = addressLimit();
  const readJson = express.json({ limit: '256kb' });
  app.use('/auth', cookieParser());
  // One router for each first part of a path, so that a request is not tried against every route.
  const routers = new Map(routes.map(route => [resourceOf(route.path), express.Router()]));
  app.use((req, res, next) => {
    const router = routers.get(resourceOf(req.path));
    return router ? router(req, res, next) : next();
  });
  for (const route of routes) {
    // A body is read only once its sender has been let in.
    const steps = [
      route.who !== ANYONE && [guard(route), limitUser],
      route.signIn ? limitSignIns : route.who === ANYONE && route.method !== 'GET' && limitAddress,
      route.upload ? upload : route.method !== 'GET' && readJson,
      route.compress && compression(),
    ];
    const router = routers.get(resourceOf(route.path));
    router[route.method.toLowerCase()](route.path, steps.flat().filter(Boolean), answer(route));
  }
  let description;
  app.get('/openapi.json', (req, res) => res.json((description ??= describeApi(routes, ANYONE))));
}

function mountWebApp(app, root) {
  const serveStatic = { immutable: true, maxAge: '1y', fallthrough: false };
  app.get('/', (req, res) => res.redirect('/app/'));
  app.use(
    '/app/assets',
    expressStaticGzip(`${root}/assets`, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic,
    }),
  );
  app.use('/app', express.static(root));
  // Every screen has its own address, and all of them load the same page.
  app.get('/app/{*screen}', (req, res) => res.sendFile('index.html', { root }));
}

export function createApp({ webBuild = WEB_BUILD } = {}) {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', settings.trustProxy);
  if (settings.logLevel === 'debug') app.use(logRequest);
  app.use(securityHeaders());
  mountApi(app);
  mountWebApp(app, webBuild);
  app.use(unknownAddress, answerError);
  return app;
}
