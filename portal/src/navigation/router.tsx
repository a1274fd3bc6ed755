import { createBrowserRouter, replace, type RouteObject } from 'react-router';

import type { Section } from '../shared/section';
import { completeSignIn, getUserId, redirectToSignIn } from '../shared/session/session';
import { FailureScreen, LoadingScreen } from './BrandScreen';
import { HomeRedirect, NotFoundPage, PageFailure, SectionGate } from './gates';
import { sections } from './sections';
import { SignedInRoot } from './SignedInRoot';

function buildSectionRoute(section: Section): RouteObject {
  return {
    path: section.path,
    element: <SectionGate section={section} />,
    errorElement: <PageFailure />,
    children: Object.entries(section.pages).map(([path, loadPage]) => ({
      ...(path ? { path } : { index: true }),
      // With the object form of `lazy`, a rejected import renders nothing instead of `errorElement`.
      lazy: async () => ({ Component: await loadPage() }),
    })),
  };
}

const screens = { HydrateFallback: LoadingScreen, ErrorBoundary: FailureScreen };

export const router = createBrowserRouter(
  [
    {
      ...screens,
      path: 'auth/callback',
      Component: LoadingScreen,
      loader: async () => {
        const returnPath = await completeSignIn();
        return returnPath && replace(returnPath);
      },
    },
    {
      ...screens,
      path: '/',
      Component: SignedInRoot,
      loader: async () => (await getUserId()) ?? redirectToSignIn(),
      shouldRevalidate: () => false,
      children: [
        { index: true, Component: HomeRedirect },
        ...sections.map(buildSectionRoute),
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
