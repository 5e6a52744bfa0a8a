import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Deployment, Role } from '@/domain/deployment';
import { deploymentFormSchema, type DeploymentFormValues } from '@/domain/deployment-form';
import { useAdapters } from '@/hooks/use-application';

import { useLocalizedTitle } from './use-localized-title';

/** Returns the form that edits `deployment`, or that creates one for `role`. */
export function useDeploymentForm(
  deployment: Deployment | null,
  role: Role,
): UseFormReturn<DeploymentFormValues> {
  const { t } = useTranslation();
  const { photos } = useAdapters();
  const localizeTitle = useLocalizedTitle();

  return useForm({
    resolver: zodResolver(deploymentFormSchema),
    mode: 'onChange',
    defaultValues: {
      title: deployment ? localizeTitle(deployment.title) : t(`clock.defaultTitle.${role}`),
      role,
      startAt: deployment?.startAt ?? null,
      returnAt: deployment?.returnAt ?? null,
      clockMode: deployment?.clockMode ?? 'days',
      photoUri: deployment?.photoFileName ? photos.getPhotoUri(deployment.photoFileName) : null,
    },
  });
}
