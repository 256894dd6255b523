import { lazy } from 'react';

// In a browser, signing in doesn't wait for the rest of the app to download.
export const FamilyApp = lazy(() => import('./FamilyApp'));
