export { DeleteOrganisationScreen as default } from "@/components/organisation/delete-organisation-screen";
