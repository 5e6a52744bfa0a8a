import type { ReactElement } from 'react';

import { TemplatePreviewScreen } from '@/components/checklists/template-preview-screen';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { useAppStore } from '@/hooks/use-application';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function TemplateRoute(): ReactElement {
  const id = useRouteParameter('id');
  const template = useAppStore('content', (state) =>
    state.content.templates.find((item) => item.id === id),
  );
  return template ? <TemplatePreviewScreen key={id} template={template} /> : <NotFoundScreen />;
}
