.customer-filters {
  align-items: end;
}
.customer-filters .search {
  flex: 1 1 16rem;
}

.claim-reference {
  font-weight: 700;
  white-space: nowrap;
}

.claim-photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(10rem, 1fr));
  gap: 0.75rem;
  margin: 0;
  padding: 0;
  list-style: none;
}
.claim-photos > li > button {
  display: block;
  width: 100%;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  cursor: zoom-in;
}
.claim-photos > li > button img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}
.claim-photo img {
  display: block;
  max-width: 100%;
  max-height: 70vh;
  margin: auto;
}

.register-choices {
  margin: 0;
  padding: 0;
  border: 0;
}
.register-choices legend {
  margin-bottom: 0.5rem;
  padding: 0;
  font-weight: 700;
}
