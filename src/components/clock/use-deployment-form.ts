import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Deployment, Role } from '@/domain/deployment';
import { deploymentFormSchema, type DeploymentFormValues } from '@/domain/deployment-form';
import { useAdapters } from '@/hooks/use-application';

/** Returns the form that edits `deployment`, or that creates one for `role`. */
export function useDeploymentForm(
  deployment: Deployment | null,
  role: Role,
): UseFormReturn<DeploymentFormValues> {
  const { t } = useTranslation();
  const { photos } = useAdapters();

  return useForm({
    resolver: zodResolver(deploymentFormSchema),
    mode: 'onChange',
    defaultValues: {
      title: deployment?.title ?? t(`clock.defaultTitle.${role}`),
      role,
      startAt: deployment?.startAt ?? null,
      returnAt: deployment?.returnAt ?? null,
      clockMode: deployment?.clockMode ?? 'days',
      photoUri: deployment?.photoFileName ? photos.getPhotoUri(deployment.photoFileName) : null,
    },
  });
}
