import { observer } from 'mobx-react-lite';
import { LinkRow } from '../settings/LinkRow';
import { SectionHeading } from '../ui/SectionHeading';
import { getLegalLinks } from './legal-links';
import { useCatalogue } from './use-catalogue';

export const LegalSection = observer(function LegalSection() {
  const links = getLegalLinks(useCatalogue().answer);
  if (links.length === 0) return null;
  return (
    <>
      <SectionHeading title="Legal" />
      {links.map((link) => (
        <LinkRow key={link.label} {...link} />
      ))}
    </>
  );
});
