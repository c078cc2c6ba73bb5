import { useRouter } from 'expo-router';

import type { ProjectDetail } from '@/operations/projects/load-project-detail';
import { Row, Section } from '@/ui';

import { ServiceRow } from './service-row';

/** A template's services fit without "Show all". */
const MAX_FULL_LIST_LENGTH = 7;
const SHORT_LIST_LENGTH = 5;

export function ServicesSection({ detail: { project, services } }: { detail: ProjectDetail }) {
  const router = useRouter();
  const isShortened = services.length > MAX_FULL_LIST_LENGTH;
  const shownServices = isShortened ? services.slice(0, SHORT_LIST_LENGTH) : services;
  const openCatalog = () =>
    router.navigate({ pathname: '/sheets/catalog', params: { projectId: project.id } });

  return (
    <Section
      title="Services"
      action={{ label: 'Add', accessibilityLabel: 'Add services', onPress: openCatalog }}
    >
      {shownServices.map((summary) => (
        <ServiceRow key={summary.service.id} summary={summary} />
      ))}
      {isShortened && (
        <Row
          title={`Show all ${services.length}`}
          titleColor="accent"
          onPress={() => router.navigate(`/projects/services/${project.id}`)}
        />
      )}
      {services.length === 0 && (
        <Row
          icon="add"
          iconColor="blue"
          title="Browse the catalog"
          subtitle="Add the languages, clouds and tools this project runs on."
          onPress={openCatalog}
        />
      )}
    </Section>
  );
}
